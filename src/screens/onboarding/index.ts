export * from "./OnboardingScreen";
