import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceOutput, SimulatedDevice } from '@/dev/simulator/simulatedDevice';

const MAX_VISIBLE_OUTPUT_COUNT = 12;

interface OutputSummary {
  title: string;
  text?: string;
  imageUri?: string;
  fileUri?: string;
}

function summariseOutput(output: DeviceOutput): OutputSummary {
  switch (output.kind) {
    case 'mail': {
      const { recipient, subject, body, attachmentUri } = output.message;
      return { title: `Mail to ${recipient}: ${subject}`, text: body, imageUri: attachmentUri };
    }
    case 'sharedText':
      return {
        title: 'Shared text',
        text: output.content.text,
        imageUri: output.content.attachmentUri,
      };
    case 'sharedFile':
      return { title: `Shared ${output.content.mimeType}`, fileUri: output.content.uri };
    case 'savedPhoto':
      return { title: 'Saved to the photo library', imageUri: output.uri };
    case 'haptic':
      return { title: `Vibration: ${output.feedback}` };
    case 'systemSettings':
      return { title: 'Opened the system settings' };
  }
}

export function OutputList({ device }: { device: SimulatedDevice }): ReactElement {
  const outputs = useStore(device, (state) => state.outputs);
  const summaries = outputs.slice(-MAX_VISIBLE_OUTPUT_COUNT).map(summariseOutput).reverse();
  return (
    <section>
      <h2>Handed to the phone</h2>
      {summaries.length === 0 && (
        <p>Mail, shared files, saved photos and vibrations appear here.</p>
      )}
      {summaries.map(({ title, text, imageUri, fileUri }, index) => (
        <article key={outputs.length - index}>
          <strong>{title}</strong>
          {text && <pre>{text}</pre>}
          {imageUri && <img src={imageUri} alt={title} />}
          {fileUri && (
            <a href={fileUri} download>
              Download
            </a>
          )}
        </article>
      ))}
    </section>
  );
}
