.dividedList {
  margin: 0;
  padding: 0;
  list-style: none;
}
.dividedList > li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--rondel-border);
}
