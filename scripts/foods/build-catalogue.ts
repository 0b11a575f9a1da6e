// Builds the catalogue, its food groups and its translations in core/data.
import { catalogueData } from './catalogue-data.ts';
import { writeData } from './write-data.ts';

for (const [name, data] of Object.entries(await catalogueData())) {
  await writeData(name, data);
  console.log(`${name}: ${Object.keys(data).length} entries`);
}
