.preview-notification {
  position: fixed;
  inset: max(8px, env(safe-area-inset-top)) 8px auto;
  z-index: 10;
  display: grid;
  gap: 2px;
  max-width: 374px;
  margin: auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #f2f2f2;
  box-shadow: 0 4px 16px #0006;
  color: #111;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
