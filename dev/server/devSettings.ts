export const DEV_SETTING_DEFAULTS = {
  LOG_LEVEL: 'warn',
  // The browser preview, so that its passkeys are accepted.
  PUBLIC_URL: 'http://localhost:5173',
  SECRET_KEY: 'the secret key of the development server',
  MAIL_FROM: 'hello@earthshine.example',
};
