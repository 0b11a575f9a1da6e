export { default } from '../../../data/names/de.json' with { type: 'json' };
