body {
  margin: 0;
  background: #eff0f4;
  color: #111318;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 16px 24px;
  background: #0a37f0;
  color: #fff;
}
h1,
header p {
  margin: 0;
}
h2 {
  margin: 0 0 8px;
  color: #1257e6;
  font-size: 19px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 0 12px;
  max-width: 1100px;
  margin: auto;
  padding: 12px;
}
section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
}
label {
  display: block;
  margin-bottom: 8px;
  color: #62676f;
}
select,
textarea,
input[type='tel'] {
  box-sizing: border-box;
  width: 100%;
  padding: 10px;
  border: 1px solid #858a94;
  border-radius: 8px;
  font: inherit;
}
button {
  margin: 4px 4px 0 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 8px;
  background: #e8effe;
  color: #1257e6;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  background: #0a37f0;
  color: #fff;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 8px 0;
  overflow-wrap: anywhere;
}
li + li {
  border-top: 1px solid #e4e6eb;
}
li strong {
  display: block;
}
#result {
  margin: 0;
  color: #c41c22;
}
