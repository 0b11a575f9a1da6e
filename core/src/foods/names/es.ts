export { default } from '../../../data/names/es.json' with { type: 'json' };
