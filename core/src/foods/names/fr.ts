export { default } from '../../../data/names/fr.json' with { type: 'json' };
