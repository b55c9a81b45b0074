export type BackgroundScheduler = object;
