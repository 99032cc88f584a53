import { fresh, onboardingStep, sample } from './ways';

export const LEVELS_SCENES = {
  'onboarding-welcome': onboardingStep(1),
  'onboarding-settings': onboardingStep(2),
  'onboarding-motion': onboardingStep(3),
  'levels-new': fresh('/levels'),
  'levels-fourth-day': sample(3, '/levels'),
  'levels-ninth-day': sample(8, '/levels'),
  'levels-two-years': sample(730, '/levels'),
};
