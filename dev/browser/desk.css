.desk {
  color-scheme: light dark;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  font: 14px/1.45 Inter-Regular;
  color: light-dark(#1a1a1a, #f2f2f7);
  background: light-dark(#dcdce4, #232329);

  iframe,
  aside {
    height: min(844px, 100vh - 56px);
  }
  iframe {
    flex: none;
    width: 390px;
    border: 8px solid #0b0b0d;
    border-radius: 32px;
    box-shadow: 0 20px 50px #0004;
  }
  aside {
    width: 340px;
    overflow-y: auto;
  }
  h1 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0 0 8px;
    font: 26px Inter-ExtraBold;
  }
  img {
    width: 36px;
    padding: 4px;
    border-radius: 12px;
    background: #fff;
  }
  h2 {
    margin: 20px 0 8px;
    font: 17px Inter-Bold;
  }
  h3,
  summary {
    margin: 0;
    font: 15px Inter-Bold;
  }
  small {
    color: light-dark(#6200ee, #bb86fc);
  }
  p {
    margin: 2px 0 6px;
    color: light-dark(#555, #aeaeb2);
  }
  section,
  details {
    margin-bottom: 8px;
    padding: 12px 14px;
    border-radius: 14px;
    background: light-dark(#fff, #111);
  }
  code {
    padding: 2px 6px;
    border-radius: 6px;
    font-size: 12px;
    background: #8882;
    user-select: all;
  }
  pre {
    margin: 0;
    font: inherit;
    white-space: pre-wrap;
  }
}
