import { createRoot } from 'react-dom/client';

import type { ShareTarget } from '@/services/sharing';

import './shareDialog.css';
import type { ShareOutput } from './sharingStandIn';

const TARGET_TITLES: Record<ShareTarget, string> = {
  instagramStory: 'Instagram story',
  whatsapp: 'WhatsApp',
  system: 'System share sheet',
  cardOnly: 'System share sheet, picture only',
};

interface ShareDialogProps {
  output: ShareOutput;
  onOpenLink: (url: string) => void;
  onClose: () => void;
}

function ShareDialog({ output, onOpenLink, onClose }: ShareDialogProps) {
  const { target, cardUri, message, url } = output;
  const hasCaption = target === 'whatsapp' || target === 'system';
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="share-stand-in"
      aria-label="Share stand-in"
      onClose={onClose}
    >
      <small>Stand-in</small>
      <h2>{TARGET_TITLES[target]}</h2>
      {cardUri && <img src={cardUri} alt="Shared card" />}
      {hasCaption ? <p>{message}</p> : <small>The QR code holds this link:</small>}
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
      <form method="dialog">
        <button onClick={() => onOpenLink(url)}>Open in app</button>
        <button>Close</button>
      </form>
    </dialog>
  );
}

export function showShareDialog(output: ShareOutput, onOpenLink: (url: string) => void): void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const removeDialog = () => {
    root.unmount();
    container.remove();
  };
  root.render(<ShareDialog output={output} onOpenLink={onOpenLink} onClose={removeDialog} />);
}
