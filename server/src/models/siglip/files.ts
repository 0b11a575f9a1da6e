import type { ModelFile } from '../download.ts';

const SOURCE = {
  repo: 'google/siglip2-base-patch16-224',
  revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
};

/** The two towers are byte ranges of one safetensors file, so a server fetches a quarter of it. */
export const VISION_WEIGHTS: ModelFile = {
  ...SOURCE,
  path: 'model.safetensors',
  offset: 1_129_264_008,
  bytes: 371_536_896,
  sha256: '18961e504f32bb65c0c1bb0ae3d0b23b7b2d587c733644d3df1be655b4a52fb5',
  saveAs: 'siglip2-base-patch16-224-vision.bin',
};

export const TEXT_WEIGHTS: ModelFile = {
  ...SOURCE,
  path: 'model.safetensors',
  offset: 49_032,
  bytes: 1_129_214_976,
  sha256: '3603bc231e76de98d0788015815ef63dc1e893dea80c742c1b8e5e7565a5ff5a',
  saveAs: 'siglip2-base-patch16-224-text.bin',
};

export const TOKENIZER: ModelFile = {
  ...SOURCE,
  path: 'tokenizer.json',
  bytes: 34_363_039,
  sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
  saveAs: 'siglip2-tokenizer.json',
};

/** What a server needs. */
export const SIGLIP_FILES = [VISION_WEIGHTS];

/** What `npm run embed` needs. */
export const SIGLIP_TEXT_FILES = [TEXT_WEIGHTS, TOKENIZER];
