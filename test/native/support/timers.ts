import { afterAll } from '@jest/globals';

// A toast lasts seconds and a cached read days. Jest would wait for their timers before it exits.
const started: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, self, given) {
    const timer = Reflect.apply(start, self, given);
    started.push(timer);
    return timer;
  },
});

afterAll(() => started.forEach((timer) => clearTimeout(timer)));
