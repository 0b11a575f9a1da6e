import { testOcrFolder } from './test-models.ts';

console.log(await testOcrFolder());
