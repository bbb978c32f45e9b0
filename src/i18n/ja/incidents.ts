import type { incidents as english } from '../en/incidents';
import type { Translation } from '../translation';

export const incidents: Translation<typeof english> = {
  guideTitle: { accident: '事故にあったら', theft: '盗難にあったら' },
  call: {
    label: '{{number}}（{{name}}）に電話',
    ambulance: '救急車',
    police: '警察',
    policeAdvice: '警察相談',
  },
};
