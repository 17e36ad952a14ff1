import type { Catalog } from './catalog/catalog';
import type { FitbitClient } from './fitbit/FitbitClient';
import type { InstanceLimits } from './instanceLimits';
import type { Mailer } from './mail/Mailer';
import type { MealPhotoAnalyzer } from './photoAnalysis/MealPhotoAnalyzer';
import type { PushSenders } from './push/PushSender';
import type { EntitlementVerifier } from './subscriptions/EntitlementVerifier';

/** Everything that the functions take from outside Firebase. Each entry point supplies its own. */
export interface ServerServices {
  catalog: Catalog;
  clock: { now(): number };
  entitlementVerifier: EntitlementVerifier;
  /** Absent when the deployment has no Google Health OAuth client. */
  fitbit?: FitbitClient;
  instanceLimits: InstanceLimits;
  mailer: Mailer;
  /** Absent when the deployment has no vision endpoint. */
  photoAnalyzer?: MealPhotoAnalyzer;
  pushSenders: PushSenders;
  /** HMAC key for sign-in codes and for the addresses in rate-limit document ids. */
  signInCodeKey: string;
}
