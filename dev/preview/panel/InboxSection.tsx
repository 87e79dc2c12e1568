import type { Mail } from "../devServer";
import { DEVICE_NAMES, findDevice, server } from "./previewActions";
import { usePolledValue } from "./usePolledValue";

const INVITE_PAGE_PATTERN = /\bhttps?:\/\/\S+\/invite\/(\S+)/g;
const VISIBLE_MAIL_COUNT = 10;

export function InboxSection() {
  const mail = usePolledValue("mail", () => server.listMail(), 1500) ?? [];
  return (
    <section>
      <h2>Inbox</h2>
      {mail.length === 0 && <p className="hint">No mail yet.</p>}
      {mail.slice(0, VISIBLE_MAIL_COUNT).map((message, index) => (
        <MailItem key={message.id} message={message} isExpanded={index === 0} />
      ))}
    </section>
  );
}

type MailItemProps = { message: Mail; isExpanded: boolean };

function MailItem({ message, isExpanded }: MailItemProps) {
  // A mail links to the server's invite page, whose button opens this address in the app.
  const urls = [...message.text.matchAll(INVITE_PAGE_PATTERN)].map(
    ([, token]) => `lullwing://invite/${token}`,
  );
  return (
    <details className="mail" open={isExpanded}>
      <summary>
        {message.subject}
        <span>{message.to.map(({ address }) => address).join(", ")}</span>
      </summary>
      <p>{message.text.trim()}</p>
      {urls.map((url) => (
        <div key={url} className="buttons compact" title={url}>
          {DEVICE_NAMES.map((name) => (
            <button
              key={name}
              onClick={() => findDevice(name)?.dependencies.deepLinks.receiveUrl(url)}
            >
              Open link on {name}
            </button>
          ))}
        </div>
      ))}
    </details>
  );
}
