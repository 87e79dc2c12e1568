{% extends "pages/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block body_class %}document{% endblock %}
{% block content %}
<section>
  <h1>Privacy notice</h1>
  <p>
    Lullwing keeps what it needs to run your child's breaks and bedtime and to show them to you.
    There are no adverts or analytics, and your data is never sold.
  </p>
  <p>
    {{ operator.name }} runs this service and is responsible for your data. Write to
    <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> with any question.
  </p>
</section>
<section>
  <h2>What we keep, and for how long</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your e-mail address, until you delete your account. A record of each sign-in, until you sign
      out or leave it unused for {{ sign_in_days }} days. E-mailed codes, scrambled, for about a day.
    </dd>
    <dt>Your household</dt>
    <dd>Its name, its parents and when they joined, until it's deleted.</dd>
    <dt>Each child</dt>
    <dd>
      A nickname, an age, the schedule and comfort settings you choose, and a scrambled form of
      your PIN, until you delete the child.
    </dd>
    <dt>Each tablet</dt>
    <dd>
      Whether it's an iPad or an Android tablet, its time zone, which permissions Lullwing has,
      when it was last in touch, whether its screen is on and where its timer stands, until you
      remove it.
    </dd>
    <dt>History</dt>
    <dd>
      When warnings, breaks and bedtimes happened, when the screen went on or off, clock changes,
      requests for more time, which lessons were finished and whether the answer was right, and
      which parent used which remote control. It's deleted after {{ history_days }} days.
    </dd>
    <dt>Invites</dt>
    <dd>The invited e-mail address, until {{ invite_days }} days after the invite runs out.</dd>
    <dt>Membership</dt>
    <dd>
      Your plan, its dates, whether it renews and the store's reference, until the household is
      deleted. We never see your card or your store account.
    </dd>
    <dt>Exports</dt>
    <dd>A copy of your household's data that you ask for, for {{ export_hours }} hours.</dd>
    <dt>Security records</dt>
    <dd>
      A scrambled form of your internet (IP) address, for up to a day, to stop people guessing
      codes. The server's technical logs can also hold that address.
    </dd>
  </dl>
</section>
<section>
  <h2>What we never receive</h2>
  <p>
    Which apps or sites your child uses, what's on the screen, photos, sound, contacts or your
    location.
  </p>
</section>
<section>
  <h2>Who else sees it</h2>
  <ul>
    <li>Every parent in your household sees its children, their history and the other parents' addresses.</li>
    <li>Someone you invite sees your address and the household's name.</li>
    <li>Our e-mails pass through our mail server and yours.</li>
    <li>
      Apple or Google takes your payment. They get a random household number with the purchase, and
      we ask them whether it's still active.
    </li>
    <li>
      If you turn on the weather, the tablet sends its position, rounded to about 10 km, to a
      weather server that we choose. It isn't stored with your account.
    </li>
  </ul>
</section>
<section>
  <h2>Your choices</h2>
  <p>
    In the app you can correct your household's details, export its data, and delete a child, a
    household or your account. You can also <a href="{% url 'deletion-page' %}">delete your data here</a>.
    Deleting takes effect straight away. A backup can hold a copy until it's replaced.
  </p>
  <p>
    Only a parent or carer can create an account. The tablet tells your child, in simple words, that
    their grown-ups can see their breaks and learning.
  </p>
  <p>If you're unhappy with how we handle your data, you can complain to your data protection authority.</p>
</section>
{% endblock %}
