import medicalNotice from './medicalNotice.json';
import privacyPolicy from './privacyPolicy.json';
import terms from './terms.json';

export const DOCUMENTS = { privacyPolicy, terms, medicalNotice };

export type DocumentId = keyof typeof DOCUMENTS;
