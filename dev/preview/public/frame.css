html {
  color-scheme: light dark;
}
body {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#e7ebf4, #0a0c11);
}
iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100dvh - 40px);
  border: 9px solid light-dark(#14171f, #343b4c);
  border-radius: 38px;
  box-shadow: 0 16px 48px rgb(6 10 20 / 30%);
}
body:has([value='small']:checked) iframe {
  width: 320px;
  height: 640px;
}
body:has([value='tablet']:checked) iframe {
  width: 820px;
  height: 1180px;
}
aside {
  flex: 0 1 340px;
  max-height: min(862px, 100dvh - 22px);
  overflow-y: auto;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 12px;
}
h1 {
  margin: 0;
  font: 20px 'RobotoSlab-SemiBold';
}
