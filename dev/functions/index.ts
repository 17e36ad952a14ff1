import { getCatalogOutputDirectory } from '../../functions/catalog/directories';
import { openCatalog } from '../../functions/src/catalog/catalog';
import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer';
import type { ServerServices } from '../../functions/src/services';
import { DEV_PORT_OFFSET, getPorts } from '../ports';
import { createFakeServerServices } from './services/createFakeServerServices';

function createServices(): ServerServices {
  const ports = getPorts(DEV_PORT_OFFSET);
  return {
    ...createFakeServerServices(),
    catalog: openCatalog(getCatalogOutputDirectory()),
    mailer: createSmtpMailer({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      from: 'Sorrel <hello@sorrel.example>',
    }),
  };
}

export const { api, signIn, photos } = createFunctions(createServices);
export { classStream } from './classStream';
