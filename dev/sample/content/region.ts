export const SAMPLE_NOTICE = 'Sample walk – not for navigation';

export const REPORT_EMAIL = 'paths@example.org';

export const SAMPLE_CREDITS = [
  'Generated map',
  'The terrain, rock boundaries, routes and pictures are generated, and the text is model-written',
  'Places from Index Villaris 1680 (CC BY 4.0) and the Database of British and Irish Hills',
  'Stations from uk-railway-stations by davwheat and Trainline EU (ODbL)',
  'Rock and history facts from the British Geological Survey, the Herefordshire and Worcestershire Earth Heritage Trust, the Geological Conservation Review and Wikipedia',
  'Ages from the International Chronostratigraphic Chart © International Commission on Stratigraphy (CC BY 4.0)',
];
