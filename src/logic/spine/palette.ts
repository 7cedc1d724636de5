export interface Swatch {
  name: string;
  color: string;
}

export const SPINE_PALETTE: readonly [Swatch, ...Swatch[]] = [
  { name: 'Oxblood', color: '#6E2229' },
  { name: 'Crimson', color: '#A8323A' },
  { name: 'Coral', color: '#E4735B' },
  { name: 'Rust', color: '#A9502A' },
  { name: 'Marigold', color: '#E3A23B' },
  { name: 'Butter', color: '#F0D68A' },
  { name: 'Olive', color: '#666B34' },
  { name: 'Sage', color: '#A3B392' },
  { name: 'Forest', color: '#27503C' },
  { name: 'Teal', color: '#1F6B6B' },
  { name: 'Mint', color: '#B5DCC9' },
  { name: 'Sky', color: '#9CC2DE' },
  { name: 'Cobalt', color: '#2F5AA8' },
  { name: 'Navy', color: '#1E2F52' },
  { name: 'Lavender', color: '#B7A6D9' },
  { name: 'Plum', color: '#5A2F5C' },
  { name: 'Berry', color: '#B23A72' },
  { name: 'Blush', color: '#F0BDBF' },
  { name: 'Ivory', color: '#F3EBD9' },
  { name: 'Sand', color: '#D2B88F' },
  { name: 'Cocoa', color: '#5C3F2E' },
  { name: 'Stone', color: '#A5A19A' },
  { name: 'Slate', color: '#4B5866' },
  { name: 'Ink', color: '#212127' },
];
