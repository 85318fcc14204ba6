import { useEffect, useState } from 'react'

const POLL_INTERVAL_MS = 2000

/** Returns the mail sink's newest messages, or null if the dev server does not answer. */
async function fetchMessages(apiUrl) {
  try {
    const response = await fetch(`${apiUrl}/dev/mail`)
    return response.ok ? (await response.json()).messages : null
  } catch {
    return null
  }
}

/** Shows the sign-in mail that the dev server's mail sink has received. */
export function MailControls({ services }) {
  const { apiUrl } = services.config
  const [messages, setMessages] = useState(null)

  useEffect(() => {
    if (!apiUrl) return
    const refreshMessages = () => fetchMessages(apiUrl).then(setMessages)
    refreshMessages()
    const timer = setInterval(refreshMessages, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [apiUrl])

  return (
    <fieldset>
      <legend>Mail</legend>
      {!messages && <p>The dev server is not running.</p>}
      {messages?.length === 0 && <p>Sign in with any address under Settings › Sync. The code appears here.</p>}
      {messages?.map(({ id, to, subject, text, receivedAt }, index) => (
        <details key={id} open={index === 0}>
          <summary>
            {new Date(receivedAt).toLocaleTimeString()} {to}
          </summary>
          <strong>{subject}</strong>
          {text.split('\n\n').map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </details>
      ))}
    </fieldset>
  )
}
