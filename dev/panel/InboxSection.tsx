import { useEffect, useState } from 'react';

import { inboxUrl } from '../browser/previewConfig';
import { Section } from './controls';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 4;

interface Message {
  to: string;
  text: string;
  receivedAt: string;
}

export function InboxSection() {
  const [messages, setMessages] = useState<Message[] | null>([]);

  useEffect(() => {
    const fetchMessages = () =>
      fetch(`${inboxUrl}/messages`)
        .then((response) => response.json())
        .then(setMessages, () => setMessages(null));
    void fetchMessages();
    const pollTimer = setInterval(fetchMessages, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, []);

  return (
    <Section title="Mail inbox">
      {messages === null && <p>The inbox at {inboxUrl} does not answer.</p>}
      {messages?.length === 0 && <p>No mail yet. Sign-in codes appear here.</p>}
      <ul>
        {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, text, receivedAt }) => (
          <li key={to + receivedAt}>
            <strong>{text.match(/\b\d{6}\b/)}</strong> {to},{' '}
            {new Date(receivedAt).toLocaleTimeString()}
          </li>
        ))}
      </ul>
    </Section>
  );
}
