// Reads the catalogue's text files, whose format docs/foods.md describes.
import { foodCategorySchema, foodRoleSchema, portionUnitSchema } from '@tracker/core/foods/catalogue-food';
import { z } from 'zod';
import { slugOf } from './slug.ts';

const list = (separator: string) =>
  z.string().transform((text) => text.split(separator).map((part) => part.trim()));
/** "rice 200, egg 50" */
const amounts = <Key extends z.ZodType<string, string>>(key: Key) =>
  list(',').pipe(
    z.array(
      list(' ').pipe(
        z.tuple([key, z.coerce.number<string>().positive()]) as z.ZodType<[z.output<Key>, number], string[]>,
      ),
    ),
  );

const headingSchema = list(',').pipe(
  z.tuple([foodCategorySchema, foodRoleSchema]) as z.ZodType<
    [z.infer<typeof foodCategorySchema>, z.infer<typeof foodRoleSchema>],
    string[]
  >,
);

const optionsSchema = z.strictObject({
  with: list(',').default([]),
  looks: z.string().optional(),
  role: foodRoleSchema.optional(),
  density: z.coerce.number().min(0.9).max(1.2).optional(),
});

const isTableRef = (source: string) => source.includes(':');

function parseEntry(line: string, heading: string, family: string | undefined) {
  const [category, role] = headingSchema.parse(heading);
  const [marked = '', portions, source = '', ...rest] = list('|').parse(line);
  const [name = '', ...synonyms] = list(';').parse(marked.replace(/^~/, ''));
  const options = optionsSchema.parse(Object.fromEntries(rest.map((option) => option.split(': '))));
  return {
    foodRef: slugOf(name),
    name,
    synonyms,
    category,
    role: options.role ?? role,
    family: family ?? slugOf(name),
    visible: !marked.startsWith('~'),
    /** Grams, or millilitres for a drink. */
    portions: amounts(portionUnitSchema).parse(portions),
    source: isTableRef(source) ? source : amounts(z.string()).parse(source),
    sides: options.with,
    look: options.looks,
    density: options.density,
  };
}
export type SourceEntry = ReturnType<typeof parseEntry>;

export function parseCatalogueSource(text: string): SourceEntry[] {
  const entries: SourceEntry[] = [];
  let heading = '';
  for (const line of text.split(/\r?\n/).filter((line) => line.trim())) {
    try {
      if (line.startsWith('[')) heading = line.slice(1, -1);
      else entries.push(parseEntry(line, heading, line.startsWith(' ') ? entries.at(-1)?.family : undefined));
    } catch (error) {
      throw error instanceof z.ZodError ? new Error(`${line}\n${z.prettifyError(error)}`) : error;
    }
  }
  return entries;
}
