import { join } from 'node:path';

import { getMessaging } from 'firebase-admin/messaging';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';

import { openCatalog } from './catalog/catalog';
import { createFunctions } from './createFunctions';
import { parseServerEnvironment } from './environment';
import { createGoogleHealthClient } from './fitbit/createGoogleHealthClient';
import { INSTANCE_LIMITS } from './instanceLimits';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { createConfiguredAnalyzer } from './photoAnalysis/createConfiguredAnalyzer';
import { createApnsSender } from './push/createApnsSender';
import { createFcmSender } from './push/createFcmSender';
import type { ServerServices } from './services';
import { createJwsEntitlementVerifier } from './subscriptions/createJwsEntitlementVerifier';

// One JSON secret, because a deployment fails when any declared secret is missing and most are optional.
const secrets = defineJsonSecret<Record<string, unknown>>('SORREL_SECRETS');
setGlobalOptions({ secrets: [secrets] });

function createServices(): ServerServices {
  const variables = { ...process.env, ...secrets.value() };
  const environment = parseServerEnvironment(variables);
  const {
    FITBIT_CLIENT_ID: clientId,
    FITBIT_CLIENT_SECRET: clientSecret,
    FITBIT_REDIRECT_URI: redirectUri,
  } = environment;
  return {
    catalog: openCatalog(join(__dirname, '../catalog-data')),
    clock: Date,
    entitlementVerifier: createJwsEntitlementVerifier(environment.ENTITLEMENT_PUBLIC_KEY),
    fitbit:
      clientId && clientSecret && redirectUri
        ? createGoogleHealthClient({ clientId, clientSecret, redirectUri })
        : undefined,
    instanceLimits: INSTANCE_LIMITS,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    photoAnalyzer: createConfiguredAnalyzer(variables),
    pushSenders: {
      android: createFcmSender(getMessaging()),
      ios: environment.APNS && createApnsSender(environment.APNS, Date),
    },
    signInCodeKey: environment.SIGN_IN_CODE_KEY,
  };
}

export const {
  api,
  billing,
  classReminders,
  deleteAccount,
  startAccountDeletion,
  fitbitRedirect,
  signIn,
  photoAnalysis,
  photos,
  scheduledJobs,
} = createFunctions(createServices);
