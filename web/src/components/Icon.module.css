.icon {
  display: inline-block;
  flex: none;
  vertical-align: middle;
}
.icon svg {
  display: block;
  width: 100%;
  height: 100%;
  fill: currentColor;
}
