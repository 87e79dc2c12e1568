{% extends "pages/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block body_class %}document{% endblock %}
{% block content %}
<section>
  <h1>Terms of use</h1>
  <p>
    These terms are between you and {{ operator.name }}, who runs Lullwing. You can reach us at
    <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.
  </p>
</section>
<section>
  <h2>What Lullwing is</h2>
  <p>
    Lullwing announces screen breaks and bedtime on a child's tablet. It isn't a medical device or
    a therapy, gives no medical advice, and promises no change in a child's sleep, health or
    behaviour.
  </p>
  <p>
    It doesn't replace an adult's supervision. A tablet's settings can turn it off, and remote
    controls need an internet connection, so don't rely on it for a child's safety.
  </p>
</section>
<section>
  <h2>Your account</h2>
  <ul>
    <li>You must be an adult, and use Lullwing only for children in your care.</li>
    <li>Anyone who can read your e-mail can sign in as you, so keep it and your PIN private.</li>
    <li>
      A household has up to {{ max_member_count }} parents. Everyone you invite can see and change
      its children's schedules.
    </li>
    <li>We may close an account that's used to harm others or to disrupt the service.</li>
  </ul>
</section>
<section>
  <h2>Membership</h2>
  <ul>
    <li>Breaks and bedtime are free.</li>
    <li>
      A monthly or yearly membership adds learning activities, control from your phone and sharing
      with other parents, for one household. The app shows the price before you buy.
    </li>
    <li>
      The App Store or Google Play takes the payment. A free trial becomes a paid membership, and a
      membership renews, unless you cancel in the store at least 24 hours before it ends. Refunds
      follow the store's rules.
    </li>
    <li>When a membership ends, nothing is deleted, and breaks and bedtime carry on.</li>
    <li>Deleting the app, a household or your account doesn't cancel a membership.</li>
  </ul>
</section>
<section>
  <h2>Your data and your rights</h2>
  <p>
    The <a href="{% url 'privacy-notice' %}">privacy notice</a> says what we keep. You can stop
    using Lullwing and <a href="{% url 'deletion-page' %}">delete your data</a> at any time.
  </p>
  <p>
    We can't promise that the service will always be available. Nothing in these terms limits your
    rights as a consumer.
  </p>
</section>
{% endblock %}
