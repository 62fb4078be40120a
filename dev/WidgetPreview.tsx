/** Draws the widget's snapshot beside the preview, in the layout of the native widgets. */
import './WidgetPreview.css';

import { type ReactElement, useSyncExternalStore } from 'react';

import type { WidgetEntry } from '../App/Services/DeviceServices';
import type { FakeDevice } from './fakes/createFakeServices';

const POLL_INTERVAL_MS = 250;

function subscribeByPolling(onPoll: () => void): () => void {
  const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function WidgetPreview({ device }: { device: FakeDevice }): ReactElement {
  const entries = useSyncExternalStore(subscribeByPolling, () => device.widgetSnapshot);
  return (
    <aside className="widget-preview" aria-label="Widget snapshot">
      <button onClick={() => device.runBackgroundTask()}>Run the background task</button>
      {entries.length === 0 && <p>The snapshot is empty.</p>}
      {entries.map(entry => (
        <section key={entry.startsAt}>
          <h2>
            {entry.startsAt === 0 ? 'Now' : `From ${new Date(entry.startsAt).toDateString()}`}
          </h2>
          <Widget entry={entry} themeName="light" />
          <Widget entry={entry} themeName="dark" />
        </section>
      ))}
    </aside>
  );
}

function Widget({ entry, themeName }: { entry: WidgetEntry; themeName: string }): ReactElement {
  return (
    <article className={themeName}>
      <h3>{entry.title}</h3>
      <div>
        {entry.value !== '' && (
          <div>
            <strong>{entry.value}</strong> GTS
          </div>
        )}
        {entry.caption}
      </div>
      <footer>{entry.detail}</footer>
    </article>
  );
}
