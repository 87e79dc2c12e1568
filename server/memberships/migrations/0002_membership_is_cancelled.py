from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("memberships", "0001_initial"), ("purchases", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="membership",
            name="is_cancelled",
            field=models.BooleanField(db_default=False, default=False),
        ),
        # A purchase without auto-renewal has no grace period, so its membership has its expiry.
        migrations.RunSQL(
            sql="""
                UPDATE memberships_membership AS membership SET is_cancelled = true
                FROM purchases_purchase AS purchase
                WHERE purchase.household_id = membership.household_id
                    AND purchase.expires_at = membership.expires_at
                    AND NOT purchase.is_auto_renewing
                    AND NOT purchase.is_replaced
            """,
            reverse_sql=migrations.RunSQL.noop,
        ),
    ]
