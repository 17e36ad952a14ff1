import { getCatalogOutputDirectory } from '../../functions/catalog/directories';
import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer';
import { createConfiguredAnalyzer } from '../../functions/src/photoAnalysis/createConfiguredAnalyzer';
import type { ServerServices } from '../../functions/src/services';
import { DEV_PORT_OFFSET, getPorts } from '../ports';
import { createFakeServerServices } from './services/createFakeServerServices';

function createServices(): ServerServices {
  const ports = getPorts(DEV_PORT_OFFSET);
  const fakeServices = createFakeServerServices(getCatalogOutputDirectory());
  return {
    ...fakeServices,
    mailer: createSmtpMailer({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      from: 'Sorrel <hello@sorrel.example>',
    }),
    photoAnalyzer: createConfiguredAnalyzer(process.env) ?? fakeServices.photoAnalyzer,
  };
}

export const { api, billing, deleteAccount, startAccountDeletion, signIn, photoAnalysis, photos } =
  createFunctions(createServices);
export { classStream } from './classStream';
