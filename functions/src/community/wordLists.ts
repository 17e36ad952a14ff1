// Model-written. Published lists for other languages refuse "leche", "melon" and "piment".

/** Foods and kitchen terms that the English patterns match, in any letter case. */
export const FOOD_TERMS = [
  'bastard halibut',
  'cock brand',
  'cock-a-leekie',
  'cock a leekie',
  'cold retard',
  'dicker bug',
  'faggots and peas',
  'faggots in gravy',
  'retard overnight',
  'retard the dough',
  'sex on the beach',
  'spotted dick',
];

/** Matches of the English patterns that are ordinary words to a cook: "rape" is monkfish. */
export const FOOD_WORDS = new Set([
  'fu',
  'kanal',
  'negro',
  'negros',
  'panal',
  'prick',
  'pricks',
  'rape',
]);

/** Given names and surnames. They pass only with this capitalisation. */
export const PERSONAL_NAMES = new Set([
  'Abbo',
  'Abbos',
  'Abeed',
  'Abo',
  'Anal',
  'Bich',
  'Cock',
  'Cocks',
  'Cumming',
  'Cummings',
  'Dick',
  'Dicker',
  'Dicks',
  'Dicky',
  'Dyke',
  'Dykes',
  'Fick',
  'Fuk',
  'Fuks',
  'Hooker',
  'Kike',
  'Semen',
]);

/** Abuse with no harmless meaning that we know of, matched as whole words. */
export const ABUSIVE_WORDS = Object.values({
  english: ['porno', 'pornography', 'rape her', 'rape him', 'rape you'],
  spanish: ['cabrón', 'gilipollas', 'hijueputa', 'maricón', 'mierda', 'pendejo', 'puta'],
  portuguese: ['arrombado', 'buceta', 'caralho', 'foda-se', 'merda'],
  french: ['connard', 'connasse', 'enculé', 'merde', 'putain', 'salope'],
  italian: ['cazzo', 'coglione', 'puttana', 'stronzo', 'vaffanculo'],
  german: ['arschloch', 'fotze', 'hurensohn', 'scheiße', 'schwuchtel', 'wichser'],
  hindi: ['behenchod', 'bhenchod', 'bhosdike', 'madarchod', 'बहनचोद', 'मादरचोद'],
  arabic: ['sharmoota', 'sharmuta', 'شرموطة', 'كسمك'],
  russian: ['блядь', 'пизда', 'пиздец', 'хуй'],
}).flat();

/** Matched inside words too, as Chinese and Korean set no space after one. */
export const ABUSIVE_FRAGMENTS = ['fuck', 'bitch', '傻逼', '操你妈', '개새끼', '씨발'];
