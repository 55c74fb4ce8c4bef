import type { ApiErrorCode } from '@/types/errors';

export const errors = {
  offline: 'You’re offline. Reconnect and try again.',
  timeout: 'The server is taking too long to answer. Please try again.',
  unreachable: 'We can’t reach Esen. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',

  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_input: 'Some of the details aren’t valid. Check them and try again.',
  not_found: 'This is no longer available.',
  unauthorized: 'Please sign in again.',
  forbidden: 'Your account can’t do this.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  service_unavailable: 'Esen is unavailable for a moment. Please try again shortly.',
  action_not_allowed: 'This has changed in the meantime, so that’s no longer possible.',

  code_invalid: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code is no longer valid. Ask for a new one.',
  mail_unavailable: 'We couldn’t send the email. Please try again shortly.',
  invite_invalid: 'That invite code is wrong, used or out of date. Ask for a new one.',
  consent_required: 'We need your consent before anything is shared with a centre.',

  payload_too_large: 'That file is too large. The limit is 10 MB.',
  unsupported_file: 'That file can’t be sent. Choose a photo or a PDF.',
  audio_too_long: 'A voice message can be up to 2 minutes long.',
  attachment_unavailable: 'A file is no longer available. Please attach it again.',
  link_expired: 'The link to this file has expired. Please open it again.',

  centre_unavailable: 'This centre isn’t available at the moment.',
  centre_limit_reached: 'Your profile already has as many of these as it can hold.',
  too_many_requests_active: 'You already have 10 active requests. Cancel one to send another.',
  too_many_centres: 'A request can go to 10 centres at most.',
  request_not_active: 'This request is no longer open.',
  offer_exists: 'Your centre already has an offer on this request. Withdraw it to send another.',
  offer_not_active: 'This offer has expired or been withdrawn.',

  service_not_bookable: 'This service can no longer be booked.',
  slot_taken: 'That time is no longer free.',
  appointment_overlap: 'You already have an appointment at that time.',
  offer_already_booked: 'You already have an appointment for this offer.',
  review_exists: 'You have already reviewed this visit.',

  thread_blocked: 'This conversation is blocked.',
} as const satisfies Record<ApiErrorCode, string>;
