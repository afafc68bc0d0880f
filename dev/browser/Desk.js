import { useEffect, useState } from 'react';
import mark from '../../mobile/assets/mark.svg';

const POLL_MS = 2000;

const usePanelList = (path) => {
  const [items, setItems] = useState([]);
  useEffect(() => {
    // While the dev server restarts, the last list stays.
    const read = () =>
      fetch(path).then(
        async (answer) => setItems((await answer.json()).items),
        () => {},
      );
    read();
    const interval = setInterval(read, POLL_MS);
    return () => clearInterval(interval);
  }, [path]);
  return items;
};

const Desk = () => {
  const logins = usePanelList('/dev/logins');
  const mail = usePanelList('/dev/mailbox');
  return (
    <main className="desk">
      <iframe title="Kettlehour" src="/" />
      <aside>
        <h1>
          <img src={mark} alt="" /> Kettlehour
        </h1>
        <p>The app on its real server. Each tab is a phone of its own, so open a second one to be a second person.</p>
        <h2>Test logins</h2>
        {logins.length === 0 && <p>This database has no demo. Create an account in the app.</p>}
        {logins.map(({ name, email, password, role, note }) => (
          <section key={email}>
            <h3>
              {name} <small>{role}</small>
            </h3>
            <p>{note}</p>
            <code>{email}</code> <code>{password}</code>
          </section>
        ))}
        <h2>Mailbox</h2>
        {mail.length === 0 && <p>Sign-in codes and other mail from the server arrive here.</p>}
        {mail.map(({ to, subject, text }, index) => (
          <details key={mail.length - index}>
            <summary>{subject}</summary>
            <p>To {to}</p>
            <pre>{text}</pre>
          </details>
        ))}
      </aside>
    </main>
  );
};

export default Desk;
