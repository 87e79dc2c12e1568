<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f0effc; color: #1f2044; font-family: Nunito, 'Segoe UI', Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #4f54b4; color: #ffffff; font-size: 22px; font-weight: 800">Lullwing</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff; font-size: 16px; line-height: 1.5; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.3">{{ heading }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin: 0 0 16px">{{ paragraph }}</p>
          {% endfor %}
          {% if code %}
          <p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #f0effc; font-size: 32px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
          {% endif %}
          {% if action_url %}
          <p style="margin: 24px 0">
            <a href="{{ action_url }}" style="display: inline-block; padding: 12px 28px; border-radius: 24px; background: #4f54b4; color: #ffffff; font-weight: 700; text-decoration: none">{{ action_label }}</a>
          </p>
          {% endif %}
          {% if footnote %}
          <p style="margin: 0; color: #55567a; font-size: 14px">{{ footnote }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #55567a; font-size: 13px; text-align: center">Calm screen breaks and bedtimes</td>
      </tr>
    </table>
  </body>
</html>
