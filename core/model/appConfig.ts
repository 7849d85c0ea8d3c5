/** The document `config/app`, which only the operator writes. */
export type AppConfig = { minimumVersion: string };

export const APP_CONFIG_PATH = 'config/app';
