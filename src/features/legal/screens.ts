import { LegalDocumentScreen } from './screens/LegalDocumentScreen';

export const legalScreens = { LegalDocument: LegalDocumentScreen };
