<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>AA-55 service manual</title>
    <style>
      @page {
        size: A4;
        margin: 22mm;
        @bottom-left {
          content: 'Aldren Air and the AA-55 are fictional.';
          font: 8pt sans-serif;
        }
      }
      body {
        font: 10pt/1.5 sans-serif;
      }
      h1,
      h2 {
        color: #175a66;
      }
      table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
      }
      td {
        padding: 4pt 0;
        border-bottom: 0.5pt solid #b4bdc3;
      }
    </style>
  </head>
  <body>
    <h1>Aldren Air AA-55</h1>
    <p>Service manual for the oil-injected screw compressor</p>
    <h2>Technical data</h2>
    <table>
      <tr>
        <td>Motor power</td>
        <td>55 kW</td>
      </tr>
      <tr>
        <td>Outlet pressure</td>
        <td>5 to 10 bar</td>
      </tr>
      <tr>
        <td>Oil filling</td>
        <td>18 l of AA-OIL-46</td>
      </tr>
    </table>
    <h2>Before any work</h2>
    <ol>
      <li>Stop the compressor and lock the main switch.</li>
      <li>Close the outlet valve.</li>
      <li>Wait five minutes, then check that the gauge reads zero.</li>
    </ol>
    <h2>Service intervals</h2>
    <table>
      <tr>
        <td>Check oil level, drain and safety valve</td>
        <td>Every month</td>
      </tr>
      <tr>
        <td>Change oil and oil filter AA-6305</td>
        <td>Every 2,000 hours or 90 days</td>
      </tr>
      <tr>
        <td>Change intake filter AA-6211</td>
        <td>With the oil, or sooner in dusty air</td>
      </tr>
    </table>
    <h2>Finding faults</h2>
    <table>
      <tr>
        <td>Outlet pressure too high</td>
        <td>Check the pressure sensor and inlet valve.</td>
      </tr>
      <tr>
        <td>Oil temperature too high</td>
        <td>Check the oil level and clean the cooler.</td>
      </tr>
      <tr>
        <td>Low air delivery</td>
        <td>Change the intake filter.</td>
      </tr>
    </table>
  </body>
</html>
