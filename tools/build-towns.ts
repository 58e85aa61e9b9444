import { prepareTownIndex } from '@/backend/src/places/town-index';

await prepareTownIndex();
