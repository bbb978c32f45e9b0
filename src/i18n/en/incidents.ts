export const incidents = {
  guideTitle: { accident: 'After an accident', theft: 'After a theft' },
  call: {
    label: 'Call {{number}}, {{name}}',
    ambulance: 'Ambulance',
    police: 'Police',
    policeAdvice: 'Police advice',
  },
};
