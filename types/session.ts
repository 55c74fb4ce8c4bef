import type { SignInResult, UserProfile } from './generated';

export type User = UserProfile;
export type Session = SignInResult;

/** `setup` is a signed-in user who has yet to finish onboarding or accept an invite. */
export type SessionStage = 'signedOut' | 'setup' | 'patient' | 'centre';
