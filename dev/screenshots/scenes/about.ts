import type { Scenes } from '../scene';

export const scenes: Scenes = {
  overview: ({ open }) => open('/about'),
  async licenses({ open, press }) {
    await open('/about/licenses');
    await press('@react-native-community/netinfo');
  },
};
