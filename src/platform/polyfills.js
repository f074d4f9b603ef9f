// Hermes has neither crypto.getRandomValues, which uuid calls, nor TextDecoder.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
