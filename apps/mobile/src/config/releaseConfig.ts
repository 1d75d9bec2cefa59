import Constants from 'expo-constants';
import * as z from 'zod';

const appConfigSchema = z.object({
  apiUrl: z.url().transform((url) => url.replace(/\/$/, '')),
  supportEmail: z.email(),
  isAppleSignInEnabled: z.boolean().optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Reads the values that app.config.ts took from the environment at build time. */
export function readReleaseConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
