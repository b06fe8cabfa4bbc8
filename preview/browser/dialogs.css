.stand-in {
  width: 300px;
  padding: 16px;
  border-radius: 16px;
  background: Canvas;
  color: CanvasText;
  font-family: system-ui, sans-serif;
  overflow-wrap: anywhere;
}
.stand-in::backdrop {
  background: #0008;
}
.stand-in h2 {
  margin-bottom: 8px;
  font-weight: 700;
}
.stand-in input {
  width: 100%;
  min-height: 44px;
}
.stand-in button {
  width: 50%;
  min-height: 44px;
  margin-top: 8px;
  font-weight: 600;
}
