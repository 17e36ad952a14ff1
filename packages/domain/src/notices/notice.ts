import { z } from 'zod';

/** The screen that a tap on a notification opens. */
export const notificationTargetSchema = z.object({
  screen: z.string(),
  params: z.record(z.string(), z.string()).optional(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** A message from the server to a member. It can appear on a lock screen, so it has no health data. */
export interface NoticeContent {
  category: 'class' | 'coaching' | 'community' | 'account';
  title: string;
  body: string;
  target?: NotificationTarget;
}

export const pushTokenSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), token: z.hex().min(32).max(400) }),
  z.object({ platform: z.literal('android'), token: z.string().min(1).max(4096) }),
]);
export type PushToken = z.infer<typeof pushTokenSchema>;
