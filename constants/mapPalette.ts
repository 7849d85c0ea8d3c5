const light = {
  land: '#F4F2EE',
  water: '#B3DAF2',
  park: '#D2E9C6',
  plaza: '#FAF8F4',
  building: '#E6E2DB',
  footpath: '#FFFFFF',
  rail: '#C9C5CC',
  road: '#FFFFFF',
  roadEdge: '#DAD6CF',
  avenue: '#FFF4D3',
  avenueEdge: '#E8D6A4',
  highway: '#FDE3A7',
  border: '#BDB6C6',
  ring: '#D3CFC7',
  halo: '#FFFFFF',
  label: {
    street: '#5C5A57',
    avenue: '#4A4740',
    district: '#64607A',
    town: '#4A4740',
    water: '#235F87',
    park: '#336B35',
    station: '#2557A7',
    landmark: '#6B5B8C',
    food: '#A34A08',
    distance: '#5C5A57',
  },
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  land: '#1B1D22',
  water: '#153755',
  park: '#1B3326',
  plaza: '#212329',
  building: '#272A31',
  footpath: '#343B3D',
  rail: '#41424D',
  road: '#3D414B',
  roadEdge: '#16171B',
  avenue: '#535663',
  avenueEdge: '#16171B',
  highway: '#65646C',
  border: '#535663',
  ring: '#3D414B',
  halo: '#1B1D22',
  label: {
    street: '#B9BCC5',
    avenue: '#D9DAE0',
    district: '#AFABC7',
    town: '#D9DAE0',
    water: '#84B9E0',
    park: '#8CC79B',
    station: '#8FB8F7',
    landmark: '#BCAEDF',
    food: '#EDB45E',
    distance: '#B9BCC5',
  },
};

export const mapPalettes = { light, dark };

/** Names on the map keep their size at any text setting, as they have to fit their streets. */
export const MAP_FONT_SIZE = { label: 11, credit: 9 };
