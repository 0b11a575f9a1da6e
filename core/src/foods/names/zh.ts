export { default } from '../../../data/names/zh.json' with { type: 'json' };
