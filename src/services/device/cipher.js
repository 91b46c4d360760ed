import { createCipheriv, createDecipheriv, pbkdf2 } from 'react-native-quick-crypto';

/** The subset of the node:crypto API that PBKDF2-SHA256 and AES-256-GCM need. */
export const cipher = { pbkdf2, createCipheriv, createDecipheriv };
