:root {
  color-scheme: light dark;

  --header: #17402f;
  --on-header: #ffffff;
  --primary: #1d6244;
  --on-primary: #ffffff;
  --primary-soft: #e1efe5;
  --background: #f6f4ec;
  --surface: #ffffff;
  --border: #dedbcf;
  --outline: #7e877f;
  --text: #17211b;
  --muted: #55615a;
  --danger: #b3261e;
  --danger-soft: #fbe9e6;
  --warning: #7a5200;
  --warning-soft: #fcf0d0;
  --info: #1b5a86;
  --info-soft: #e2eef7;
  --accent: #f2c14e;
  --recording: #c5322a;

  --font-sans: 'Noto Sans', system-ui, sans-serif;
  --font-serif: 'Noto Serif', Georgia, serif;
  --radius: 12px;
  --radius-large: 20px;
  --target: 48px;
  --shadow: 0 8px 32px rgb(0 0 0 / 22%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #12241b;
    --primary: #86d2a6;
    --on-primary: #0b2416;
    --primary-soft: #1d3a2a;
    --background: #0e1511;
    --surface: #18221c;
    --border: #2b3930;
    --outline: #7c8c81;
    --text: #eaf0ea;
    --muted: #a7b5ab;
    --danger: #ffb0a6;
    --danger-soft: #42201c;
    --warning: #f2cd7a;
    --warning-soft: #3a2f12;
    --info: #9ccbf0;
    --info-soft: #172f40;
  }
}
