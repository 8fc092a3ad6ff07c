package homebasis.support

import com.icegreen.greenmail.util.GreenMail

class ReceivedMail(val subject: String, val text: String) {
    val code get() = Regex("""Code: (\d+)""").find(text)!!.groupValues[1]
    val token get() = Regex("""token=(\w+)""").find(text)!!.groupValues[1]
}

class Mailbox(private val smtpServer: GreenMail) {
    /** Oldest first. The server responds after delivery, so there is no need to wait. */
    fun listMails(address: String): List<ReceivedMail> =
        smtpServer.findReceivedMessages({ it.email == address }, { true })
            .map { ReceivedMail(it.subject, it.content as String) }.toList()

    fun getLatestMail(address: String) = listMails(address).last()
}
