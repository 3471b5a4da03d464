export * from "./OnboardingLayout";
