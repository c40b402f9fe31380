// The server enforces these limits; the forms use them to answer before a request.
export const PASSWORD_MIN_LENGTH = 12;
export const PASSWORD_MAX_LENGTH = 128;
export const INVITE_CODE_LENGTH = 8;
export const VERIFICATION_CODE_LENGTH = 6;
export const FEEDBACK_MAX_LENGTH = 2000;
export const UPLOAD_MAX_BYTES = 20 * 1024 * 1024;
