export * from "./FeatureList";
export * from "./OnboardingPage";
