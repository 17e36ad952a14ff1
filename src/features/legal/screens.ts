import { LegalDocumentScreen } from './LegalDocumentScreen';

export const legalScreens = { LegalDocument: LegalDocumentScreen };
