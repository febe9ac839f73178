<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Join me on Evenkeel" />
    <meta property="og:description" content="Notice what you each do, and share the load." />
    <title>Join me on Evenkeel</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #fbf9fd;
        --surface: #ffffff;
        --text: #221a33;
        --secondary-text: #5d5570;
        --primary: #6d3fe0;
        --on-primary: #ffffff;
        --container: #eee8fe;
        --partner: #f59a6b;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #130c20;
          --surface: #1f1731;
          --text: #f4f0fb;
          --secondary-text: #b3aac7;
          --primary: #b39bff;
          --on-primary: #1b1033;
          --container: #31245a;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        padding: 20px;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        display: grid;
        gap: 16px;
        width: 100%;
        max-width: 400px;
        padding: 32px 24px;
        border-radius: 28px;
        background: var(--surface);
        box-shadow: 0 12px 40px #6d3fe01f;
      }
      svg {
        justify-self: center;
      }
      h1 {
        font:
          600 28px/1.2 ui-serif,
          Georgia,
          serif;
      }
      p {
        color: var(--secondary-text);
      }
      .code {
        padding: 14px 0 14px 0.2em;
        border-radius: 20px;
        background: var(--container);
        color: var(--text);
        font-size: 30px;
        font-weight: 700;
        letter-spacing: 0.2em;
        user-select: all;
      }
      a {
        padding: 15px;
        border-radius: 28px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.85;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="112" height="112" viewBox="0 0 112 112" aria-hidden="true">
        <circle cx="56" cy="56" r="56" fill="var(--container)" />
        <path d="M53 22v46H26c4-19 13-35 27-46z" fill="var(--primary)" />
        <path d="M59 22v46h27c-4-19-13-35-27-46z" fill="var(--partner)" />
        <path d="M24 74h64c-4 10-11 15-20 15H44c-9 0-16-5-20-15z" fill="var(--text)" />
      </svg>
      {% if code %}
      <h1>You’re invited to Evenkeel</h1>
      <p>A calm place for the two of you to notice what you each do, and share the load.</p>
      <p class="code">{{ code }}</p>
      <a href="evenkeel://join/{{ code }}">Open Evenkeel</a>
      <p>New here? Install Evenkeel, create your account and enter this code.</p>
      {% else %}
      <h1>This link looks incomplete</h1>
      <p>Ask your partner to share the invite again, or enter their code in Evenkeel.</p>
      {% endif %}
    </main>
  </body>
</html>
