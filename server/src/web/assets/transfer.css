.transfer {
  padding-top: 32px;
}
.transfer .item-list strong {
  font-size: 15px;
  font-variant-numeric: tabular-nums;
}
.transfer .item-list button {
  flex: none;
  justify-content: flex-end;
  min-width: 44px;
}
.transfer .ticket {
  justify-content: center;
}

@media (min-width: 860px) {
  .transfer {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 320px;
    align-content: center;
    gap: 24px;
    max-width: 840px;
  }
  .transfer > :is(header, footer) {
    grid-column: 1 / -1;
  }
}
