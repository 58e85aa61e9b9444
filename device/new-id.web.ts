// A browser has `crypto.randomUUID` only over HTTPS, which a server on a private network may lack.
export { v4 as newId } from 'uuid';
